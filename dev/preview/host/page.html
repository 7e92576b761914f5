<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cabletow</title>
    <link rel="icon" href="/preview/icon.png" />
    <link rel="stylesheet" href="/preview/page.css" />
  </head>
  <body>
    <main id="root"></main>
    <div id="status-bar" aria-hidden="true">
      <svg viewBox="0 0 40 14"><text x="4" y="12">6:30</text></svg>
      <svg viewBox="0 0 52 14">
        <path d="M0 9h3v4H0zM5 7h3v6H5zM10 4h3v9h-3zM15 1h3v12h-3zM50 5h2v4h-2z" />
        <rect x="26" y="1" width="23" height="12" rx="3.5" />
      </svg>
    </div>
    <div id="home-bar"></div>
    <script src="/preview/app.js"></script>
  </body>
</html>
