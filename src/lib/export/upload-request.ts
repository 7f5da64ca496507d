import { fromByteArray } from 'base64-js';
import type { ExportFile, UploadDestination, UploadSummary } from '~/types/export';

interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  body: Uint8Array<ArrayBuffer>;
}

function createAuthHeaders({
  accessKey,
  authScheme,
  authName,
}: UploadDestination): Record<string, string> {
  if (accessKey === '') return {};
  switch (authScheme) {
    case 'bearer':
      return { Authorization: `Bearer ${accessKey}` };
    case 'basic':
      return {
        Authorization: `Basic ${fromByteArray(new TextEncoder().encode(`${authName}:${accessKey}`))}`,
      };
    case 'header':
      return { [authName]: accessKey };
  }
}

/** React Native cannot create a Blob from bytes, so FormData cannot carry the file. */
function encodeMultipartBody(
  fields: Record<string, string>,
  file: ExportFile,
  boundary: string,
): Uint8Array<ArrayBuffer> {
  const partPrefix = `--${boundary}\r\nContent-Disposition: form-data;`;
  const textParts = Object.entries(fields).map(
    ([name, value]) => `${partPrefix} name="${name}"\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${partPrefix} name="file"; filename="${file.name}"\r\nContent-Type: application/octet-stream\r\n\r\n`;
  const head = new TextEncoder().encode(textParts.join('') + fileHeader);
  const tail = new TextEncoder().encode(`\r\n--${boundary}--\r\n`);

  const body = new Uint8Array(head.length + file.bytes.length + tail.length);
  body.set(head);
  body.set(file.bytes, head.length);
  body.set(tail, head.length + file.bytes.length);
  return body;
}

/** Sends the summary as form fields and as query parameters, because servers read one or the other. */
export function createUploadRequest(
  file: ExportFile,
  summary: UploadSummary,
  destination: UploadDestination,
  boundary: string,
): UploadRequest {
  const fields = { name: summary.title, description: summary.description };
  const url = new URL(destination.url);
  const addedParameters = new URLSearchParams(
    Object.entries(fields).filter(([name]) => !url.searchParams.has(name)),
  );
  // Appending to the raw query keeps the encoding of the user's own parameters.
  url.search = [url.search.slice(1), addedParameters.toString()].filter(Boolean).join('&');

  return {
    url: url.href,
    headers: {
      ...createAuthHeaders(destination),
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
    },
    body: encodeMultipartBody(fields, file, boundary),
  };
}
