/** Returns apiUrl. Throws unless it uses HTTPS, or HTTP in a development build. */
export const validateApiUrl = (apiUrl, { isDevelopment }) => {
  const prefixes = isDevelopment ? ['https://', 'http://'] : ['https://'];
  if (!prefixes.some(prefix => apiUrl?.startsWith(prefix))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with ${prefixes.join(' or ')}, received ${apiUrl}`,
    );
  }
  return apiUrl;
};
