<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Vigiamar: captured messages</title>
  <style>
    body {
      margin: 0;
      font:
        15px/1.4 system-ui,
        sans-serif;
      color: #0c1424;
    }
    header {
      padding: 16px 24px;
      background: #16263f;
      color: white;
    }
    h1,
    h3,
    p {
      margin: 0;
    }
    main {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
      gap: 24px;
      padding: 0 24px 24px;
    }
    article {
      display: grid;
      gap: 4px;
      margin-bottom: 12px;
      padding: 16px;
      border-radius: 16px;
      background: #f3f5f8;
      overflow-wrap: anywhere;
      white-space: pre-line;
    }
    small,
    section div:empty {
      color: #55647a;
    }
    section div:empty::before {
      content: 'None yet.';
    }
    a {
      margin-right: 16px;
      color: #1668b8;
    }
    #codes h3 {
      font-size: 28px;
      letter-spacing: 4px;
      user-select: all;
    }
  </style>
  <header>
    <h1>Captured messages</h1>
    <p id="status" role="status"></p>
  </header>
  <main>
    <section>
      <h2>Sign-in codes</h2>
      <div id="codes"></div>
    </section>
    <section>
      <h2>Pushes</h2>
      <div id="pushes"></div>
    </section>
    <section>
      <h2>Mail</h2>
      <div id="mail"></div>
    </section>
  </main>
  <script type="module">
    function element(tag, children, properties) {
      const made = Object.assign(document.createElement(tag), properties);
      made.append(...children);
      return made;
    }

    function card({ to, title = '', text = '', at, links = [] }) {
      return element('article', [
        element('small', [to, at ? ` · ${new Date(at).toLocaleTimeString()}` : '']),
        element('h3', [title]),
        element('p', [
          text,
          ...links.map(({ label, href }) => element('a', [label], { href, target: '_blank' })),
        ]),
      ]);
    }

    const status = document.getElementById('status');
    async function refresh() {
      try {
        const columns = await (await fetch('/messages.json')).json();
        for (const [name, entries] of Object.entries(columns)) {
          const column = document.getElementById(name);
          if (column.children.length !== entries.length)
            column.replaceChildren(...entries.reverse().map(card));
        }
        status.textContent = 'What the local server has sent, newest first. None of it leaves this computer.';
      } catch {
        status.textContent = 'The local server is not answering. Start it with npm run dev.';
      }
      setTimeout(refresh, 2000);
    }
    refresh();
  </script>
</html>
