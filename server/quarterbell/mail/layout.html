<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$heading</title>
  </head>
  <body style="margin: 0; padding: 24px; background: #f4f5f7; color: #16181d">
    <div
      style="max-width: 440px; margin: 0 auto; padding: 32px; border-radius: 16px; background: #ffffff; font-family: -apple-system, Roboto, Helvetica, sans-serif"
    >
      <p style="margin: 0 0 24px; font-size: 15px; font-weight: 700">Quarterbell</p>
      <h1 style="margin: 0 0 12px; font-size: 22px">$heading</h1>
      $body
      <p style="margin: 24px 0 0; font-size: 13px; color: #5b616e">$footer</p>
    </div>
  </body>
</html>
