// While the app's own script is still arriving, the browser loads its date tables and opens the
// storage engine. Otherwise the first screen would wait for both.
indexedDB.databases();
new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).format();
