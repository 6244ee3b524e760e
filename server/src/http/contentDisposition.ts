/** Returns an RFC 6266 header value, in ASCII, that is safe for any `fileName`. */
export function formatContentDisposition(fileName: string): string {
  const asciiName = fileName
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^\w .,()-]/g, '_');
  const encodedName = encodeURIComponent(fileName.toWellFormed()).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}
