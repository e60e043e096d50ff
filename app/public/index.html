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
      body {
        overflow: hidden;
        /* The fallback is the dark page, shown until the theme has loaded. */
        background: rgb(var(--color-page, 13 21 39));
      }
      #root {
        display: flex;
      }
      /* The typefaces of React Native's own text. */
      body input:is([type='date'], [type='time']) {
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      body :focus-visible {
        outline: 2px solid rgb(var(--color-ink));
        outline-offset: -2px;
      }
      body :is(input, textarea):focus-visible {
        outline-color: rgb(var(--color-accent));
      }
      body :is(input, textarea)[aria-invalid='true']:focus-visible {
        outline-color: rgb(var(--color-bad));
      }
      body [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
