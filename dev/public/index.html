<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stairmark</title>
    <style>
            html, body, #root { height: 100%; margin: 0; }
            html { color-scheme: light dark; }
            body { overflow: hidden; }
            #root { display: flex; overflow: clip; }
            /* A phone has no scroll anchoring, which would hide a field that the app fails to follow. */
      * { scrollbar-width: none; overflow-anchor: none; }
            /* A phone draws no focus ring around a text input or a modal. */
            input, textarea, [tabindex='-1'] { outline: none; }
            #preview-tools { display: none; }

            /* A desktop window shows the app at phone width. The transform confines fixed overlays. */
            @media (min-width: 900px) and (pointer: fine) {
              html { background: light-dark(#d3d1cd, #0a0a0b); }
              body { width: 390px; margin: 0 auto; overflow: visible; transform: translateZ(0); }
              #preview-tools { display: block; position: absolute; top: 24px; left: 414px; width: 200px; font: 14px/1.5 system-ui, sans-serif; }
            }

            dialog { width: 260px; padding: 20px; border: 0; border-radius: 20px; background: light-dark(#fff, #2c2c2e); font: 15px/1.4 DMSans_400Regular; text-align: center; }
            dialog::backdrop { background: rgb(0 0 0 / 40%); }
            dialog h2 { margin: 0; font: 17px/1.3 DMSans_700Bold; overflow-wrap: anywhere; }
            dialog form { display: flex; gap: 8px; }
            dialog button { flex: 1; height: 44px; border: 0; border-radius: 22px; background: light-dark(#e8e7e5, #414145); font: 15px DMSans_700Bold; }
            dialog button[value='delete'] { background: #b3261e; color: #fff; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="preview-tools">
      <b>Stairmark preview</b><br />
      <a href="?samples">Load sample projects</a>
    </aside>
    <dialog id="confirm-deletion" role="alertdialog" aria-labelledby="confirm-deletion-title">
      <h2 id="confirm-deletion-title"></h2>
      <p></p>
      <form method="dialog">
        <button value="cancel">Cancel</button>
        <button value="delete">Delete</button>
      </form>
    </dialog>
    <dialog id="shared-text" aria-label="Shared text">
      <pre style="font: inherit; text-align: left; white-space: pre-wrap"></pre>
      <form method="dialog"><button>Close</button></form>
    </dialog>
  </body>
</html>
