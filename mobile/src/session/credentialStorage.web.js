// Browsers have no keychain. The content security policy keeps foreign scripts away from localStorage.
const KEY = 'daybench.credentials';

// Tabs share this storage, so each must follow a sign-in or sign-out made in another.
window.addEventListener('storage', (event) => {
  if (event.key === KEY) window.location.reload();
});

export async function loadCredentials() {
  return JSON.parse(localStorage.getItem(KEY));
}

export async function saveCredentials(credentials) {
  localStorage.setItem(KEY, JSON.stringify(credentials));
}

export async function deleteCredentials() {
  localStorage.removeItem(KEY);
}
