// The service's contract is a subset of AsyncStorage's own interface.
export { default as keyValueStore } from "@react-native-async-storage/async-storage";
