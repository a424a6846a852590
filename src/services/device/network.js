import NetInfo from '@react-native-community/netinfo';

export const onReconnect = (listener) => {
  // Left to itself, NetInfo pings Google to see whether the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });
  let wasConnected = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
};
