<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f5f8f9, #0d161a);
      }
      #root {
        display: flex;
      }
      /* As on a phone, an icon keeps its size beside long text. */
      svg {
        flex-shrink: 0;
      }
      @media (prefers-reduced-motion) {
        * {
          animation-duration: 1ms !important;
          transition-duration: 0s !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Puppy Schedule Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
