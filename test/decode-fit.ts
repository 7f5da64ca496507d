import { Decoder, Stream } from '@garmin/fitsdk';

export function decodeFit(bytes: Uint8Array) {
  const { messages, errors } = new Decoder(Stream.fromByteArray([...bytes])).read();
  if (errors.length > 0) throw errors[0];
  return messages;
}
