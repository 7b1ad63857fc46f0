<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inkmile</title>
    <link rel="icon" href="data:," />
    <script>
      // Stands in for the splash, before the app's code has loaded.
      document.documentElement.style.colorScheme =
        localStorage.getItem('color-scheme') ?? 'light dark';
    </script>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
      }
      html {
        background: light-dark(#fff, #000);
      }
      /* A captured postcard's text is placed by this probe, which Tailwind would make a block. */
      body > div > img[width='1'] {
        display: inline-block;
      }
      /* The transform keeps modals, which are fixed, inside the phone's width. */
      html > body {
        max-width: 430px;
        margin: 0 auto;
        transform: translateZ(0);
        background: light-dark(#fff, #000);
        box-shadow: 0 0 40px #0002;
      }
      @media (width > 600px) {
        html {
          background: light-dark(#cfe0e4, #2c4045);
        }
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* As on a phone: a screen below another keeps its size. Without one, its list would draw every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      /* As on a phone: a field grows with its text, and its caret shows focus. */
      textarea {
        field-sizing: content;
      }
      :root ::placeholder,
      :root :placeholder-shown {
        color: var(--soft);
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* As on a phone: a switch's white thumb runs inside its track.
         Asked of every div, :has() would restyle the editor at each key. */
      html div[style*='width: 40px']:has(> [role='switch']) {
        width: 48px !important;
        height: 28px !important;
        > div:first-child {
          height: 100%;
          border-radius: 14px !important;
        }
        > div:nth-child(2) {
          top: 4px;
          translate: 4px;
          scale: 1.15;
          background: #fff !important;
        }
        &:has(:checked) > div:nth-child(2) {
          translate: -4px;
        }
        > input {
          top: -8px;
          height: 44px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
