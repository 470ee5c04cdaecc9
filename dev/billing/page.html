<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Vigiamar: fake store</title>
  <style>
    body {
      margin: 24px;
      font: 15px/1.4 system-ui;
      color: #0c1424;
    }
    button {
      margin: 8px 8px 0 0;
      padding: 12px 16px;
      border: 0;
      border-radius: 999px;
      font: inherit;
      background: #f3f5f8;
    }
    button:disabled {
      background: #16263f;
      color: white;
    }
  </style>
  <h1>Fake store</h1>
  <p>It takes no money, and forgets its purchases when it stops.</p>
  <h2>What a purchase does</h2>
  <div id="modes"></div>
  <h2>Subscriptions</h2>
  <div id="subscriptions"></div>
  <script type="module">
    const ask = async (path) => (await fetch(path, { method: 'POST' })).json();

    function button(path, textContent, disabled = false) {
      const onclick = () => ask(`${path}/${textContent}`).then(refresh);
      return Object.assign(document.createElement('button'), { textContent, disabled, onclick });
    }

    async function refresh() {
      const { modes, mode, changes, subscriptions } = await ask('/everyone/overview');
      const rows = subscriptions.map(({ user_id, email, product, status, period_end }) => {
        const row = document.createElement('p');
        row.append(`${email}: ${product}, ${status}, until ${period_end}`, document.createElement('br'));
        row.append(...changes.map((name) => button(`/${user_id}/change`, name)));
        return row;
      });
      document
        .getElementById('modes')
        .replaceChildren(...modes.map((name) => button('/everyone/mode', name, name === mode)));
      document.getElementById('subscriptions').replaceChildren(...(rows.length > 0 ? rows : ['None yet.']));
    }
    addEventListener('focus', refresh);
    refresh();
  </script>
</html>
