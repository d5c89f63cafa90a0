<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy · Key &amp; Tempo</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 2rem 1rem;
        font:
          1.0625rem/1.45 system-ui,
          sans-serif;
      }
      h1 {
        margin: 0 0 0.5rem;
        font-size: 2rem;
        font-weight: 800;
      }
      h2 {
        margin: 1.75rem 0 0.5rem;
        font-size: 1.25rem;
      }
      dt {
        margin-top: 0.875rem;
        font-weight: 600;
      }
      dd,
      p {
        margin: 0;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy</h1>
      <p>
        Key &amp; Tempo has no advertising and no tracking. This is what its server stores, and for
        how long.
      </p>

      <h2>Without an account</h2>
      <p>
        Your audio is sent to the server to be analyzed, and is erased there before you get the
        answer. The result is kept only on your device. The tuner sends nothing.
      </p>

      <h2>With an account</h2>
      <dl>
        <dt>Your e-mail address</dt>
        <dd>Until you delete the account. It is used only to send you sign-in codes.</dd>
        <dt>Your analyses and their audio</dt>
        <dd>
          Titles, file names, results, corrections and the audio itself, until you delete them. Only
          you can open them in the app. A deleted analysis leaves its id and the time, so that your
          other devices remove it too.
        </dd>
        <dt>Your sign-ins</dt>
        <dd>
          A scrambled token for each device, until you sign out there or leave it unused for a year.
        </dd>
      </dl>

      <h2>To prevent abuse</h2>
      <p>
        Your network address is counted for a few minutes after an upload. When you ask for a
        sign-in code or enter one, it is kept with the e-mail address for an hour.
      </p>

      <h2>If the app crashes</h2>
      <p>
        It may send Bugsnag a report with the kind of device and the place in the app’s code. A
        report holds no audio, title, file name or e-mail address.
      </p>

      <h2>Deleting your account</h2>
      <p>
        Choose Delete account in Settings. That erases your address, sign-ins, analyses and audio
        from the server. Copies remain on your other devices until you remove them there, and in the
        server’s backups until those are replaced.
      </p>
    </main>
  </body>
</html>
