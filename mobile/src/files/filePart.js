/** React Native's FormData streams a part from its `uri`. */
export async function appendFilePart(formData, { uri, name, type }) {
  formData.append('file', { uri, name, type });
}
