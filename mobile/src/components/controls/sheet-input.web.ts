// The sheet's own input throws on blur in a browser, which makes room for the keyboard by itself.
export { TextInput as SheetInput } from 'react-native';
