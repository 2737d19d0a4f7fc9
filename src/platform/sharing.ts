import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {Sharing} from '@services/Sharing';

// Hermes has this global, but React Native's types omit it.
declare function btoa(bytes: string): string;

function encodeUtf8AsBase64(text: string): string {
  const bytes = encodeURIComponent(text).replace(/%(..)/g, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return btoa(bytes);
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile({name, mimeType, text}) {
    await Share.open({
      url: `data:${mimeType};base64,${encodeUtf8AsBase64(text)}`,
      type: mimeType,
      // On Android the library appends the extension of `mimeType`.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
