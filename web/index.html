<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="description" content="The case log for retina fellowships" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#084f52" />
    <link rel="icon" href="<%= require('../assets/icon.svg') %>" />
    <title>Plana</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f3f7f7;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* An inactive screen stays mounted. This excludes it from layout and painting. */
      [inert] main {
        content-visibility: hidden;
      }
      /* A preloaded list measures its rows as it mounts. In an excluded screen, each measurement costs a layout. */
      main {
        animation: stay-included 0s 100ms backwards;
      }
      @keyframes stay-included {
        from {
          content-visibility: visible;
        }
      }
      :focus-visible {
        outline: 2px solid #1db3b3;
        outline-offset: -2px;
      }
      /* A text field shows focus through the border of its container. */
      input:focus-visible:not([type='checkbox']),
      textarea:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1717;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Plana needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
