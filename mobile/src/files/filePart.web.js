/** In a browser, `uri` is a blob: or data: URL. */
export async function appendFilePart(formData, { uri, name }) {
  const response = await fetch(uri);
  formData.append('file', await response.blob(), name);
}
