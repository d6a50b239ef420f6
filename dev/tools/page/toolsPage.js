const POLL_INTERVAL_MS = 1000;

let renderedMessagesJson = '';

function renderMessages(sentMessages) {
  // Replacing unchanged nodes would drop the selection of someone who is copying a code.
  if (JSON.stringify(sentMessages) === renderedMessagesJson) return;
  renderedMessagesJson = JSON.stringify(sentMessages);
  const nodes = sentMessages.map(({ channel, to, subject, text }) =>
    Object.assign(document.createElement('pre'), {
      textContent: `${channel} to ${to}: ${subject}\n\n${text}`,
    }),
  );
  document.querySelector('#messages').replaceChildren(...nodes);
}

async function loadState(path, method) {
  const { now, timeZone, positionChoice, sentMessages } = await (await fetch(path, { method })).json();
  const time = new Date(now).toLocaleString('en-GB', { timeZone, dateStyle: 'full', timeStyle: 'medium' });
  document.querySelector('#clock').textContent = `${time} (${timeZone})`;
  for (const button of document.querySelectorAll('[data-action^="/position/"]')) {
    button.ariaPressed = String(button.dataset.action === `/position/${positionChoice}`);
  }
  renderMessages(sentMessages);
}

for (const button of document.querySelectorAll('[data-action]')) {
  button.addEventListener('click', () => loadState(button.dataset.action, 'POST'));
}
loadState('/state');
setInterval(() => loadState('/state'), POLL_INTERVAL_MS);
