export { default as plainStorage } from '@react-native-async-storage/async-storage';
