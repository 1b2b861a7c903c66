/**
 * An axios request interceptor. React Native's FormData reads a file from its uri, but a
 * browser's needs the content.
 */
export const readPickedFile = async config => {
  const file = config.data?.file;
  if (!file) {
    return config;
  }
  const content = await (await fetch(file.uri)).blob();
  return {
    ...config,
    data: { ...config.data, file: new File([content], file.name) },
  };
};
