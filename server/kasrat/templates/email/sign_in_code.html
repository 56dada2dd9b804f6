<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 16px; background: #0e0c0c; font-family: sans-serif">
    <div style="max-width: 420px; margin: auto; padding: 28px; border-radius: 20px; background: #1d1a19">
      <p style="margin: 0; color: #ff8f63; font-size: 20px; font-weight: 800">Kasrat</p>
      <p style="margin: 20px 0 8px; color: #bdb6b0">Your sign-in code</p>
      <p style="margin: 0; color: #fff; font-size: 36px; font-weight: 800; letter-spacing: 8px">{{ code }}</p>
      <p style="margin: 20px 0 0; color: #bdb6b0; line-height: 1.5">
        Enter it in the app within 10 minutes. If you did not ask for it, you can ignore this e-mail.
      </p>
    </div>
  </body>
</html>
