export { default as smallStorage } from '@react-native-async-storage/async-storage';
