import axios from 'axios';

const browser = axios.create({ adapter: 'http', maxRedirects: 0, validateStatus: (status) => status < 400 });

/** Follows redirects and submits the provider's form, as a phone's sign-in sheet does, up to the return address. */
export async function browseUntil(url: string, returnUrl: string, form?: URLSearchParams): Promise<string> {
  if (url.startsWith(returnUrl)) return url;
  const { headers, data } = await browser.request<string>({
    url,
    method: form ? 'POST' : 'GET',
    data: form?.toString(),
  });
  if (headers.location) return browseUntil(headers.location, returnUrl);
  const fields = [...data.matchAll(/name="(\w+)" value='([^']*)'/g)].map(([, name, value]) => [
    name!,
    value!,
  ]);
  return browseUntil(data.match(/action="([^"]+)"/)![1]!, returnUrl, new URLSearchParams(fields));
}

/** Expo's `fetch` is native, so expo-auth-session's code exchange goes through this instead. */
export async function fetchOverHttp(url: string, { method, headers, body }: RequestInit = {}) {
  const response = await browser.request<string>({
    url,
    method,
    headers: headers as never,
    data: body,
    responseType: 'text',
  });
  return {
    headers: { get: (name: string) => response.headers[name] },
    json: async () => JSON.parse(response.data),
  };
}
