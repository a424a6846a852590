// On Android the camera, the pickers, the share sheet and the passcode screen are other activities,
// so opening one looks like leaving the app. The lock asks here whether it was our own doing.
let errands = 0;

export const isOnErrand = () => errands > 0;

export const stepOut = async (errand) => {
  errands += 1;
  try {
    return await errand();
  } finally {
    errands -= 1;
  }
};
