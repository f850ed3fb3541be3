export type WebAddressError = 'invalid' | 'insecure';

/** A colon followed by a digit starts a port, as in "example.com:8443". */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;

/** Resolves `address` against `baseUrl`, and accepts only an https URL without credentials. */
export function resolveHttpsUrl(
  address: string,
  baseUrl?: string,
): { url: string } | { error: WebAddressError } {
  try {
    const { protocol, username, password, href } = new URL(address, baseUrl);
    if (protocol !== 'https:') return { error: 'insecure' };
    return username === '' && password === '' ? { url: href } : { error: 'invalid' };
  } catch {
    return { error: 'invalid' };
  }
}

/** Parses an address as typed. One without a scheme is taken as https. */
export function parseWebAddress(text: string): ReturnType<typeof resolveHttpsUrl> {
  const address = text.trim();
  return resolveHttpsUrl(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
}
