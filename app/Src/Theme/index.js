export { LookProvider, useLook } from './LookProvider';
export { default as makeStyles } from './makeStyles';
export { default as navigationTheme } from './navigationTheme';
export { useReducedMotion as useCalmMotion } from 'react-native-reanimated';
export { default as useLargeText } from './useLargeText';
export { default as useTypefaces } from './useTypefaces';
