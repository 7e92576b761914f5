import * as Clipboard from 'expo-clipboard';

export const copyText = (text) => Clipboard.setStringAsync(text);

/** Empty when the clipboard holds no text, or when the member refuses iOS's paste prompt. */
export const pasteText = () => Clipboard.getStringAsync();
