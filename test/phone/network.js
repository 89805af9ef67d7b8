// expo-network.
export const network = {};

export const getNetworkStateAsync = async () => ({
  type: network.isConnected ? 'WIFI' : 'NONE',
  isConnected: network.isConnected,
  isInternetReachable: network.isConnected,
});

export const reset = () => Object.assign(network, { isConnected: true });
