<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy policy · Family Trail</title>
    <style>
      body {
        max-width: 40rem;
        margin: auto;
        padding: 1.25rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      h2 {
        margin-bottom: 0;
        font-size: 1.15rem;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy policy</h1>
      <p>
        Family Trail keeps your family's data on your phones and on the server that gave you this
        page. Whoever runs that server is responsible for it, and is the one to ask about it.
      </p>
      <h2>What is kept</h2>
      <p>
        Each member's name, role, age band (Kid, Teen or Adult), colour, companion and optional
        photo. Goals, notes, steps, ticks, treats, rest days, cheers and week reviews. The
        consenting adult's typed name, with the time. For those who sign in, a scrambled form of
        their Apple or Google account id.
      </p>
      <p>
        No birth date, location, contacts or e-mail address is asked for, and neither the camera nor
        the microphone is used. Google sends a name and a picture's address with each sign-in;
        neither is stored.
      </p>
      <h2>Why</h2>
      <p>
        Only to show your family's lists and trails on your phones. There are no ads or trackers,
        and nothing is sold or used for marketing.
      </p>
      <h2>Who sees it</h2>
      <p>
        The members of your family, and whoever runs the server. A goal's notes are for the adults
        alone. Data is encrypted on its way to the server. Crash reports go to the same server and
        hold no names, text or photos.
      </p>
      <h2>Children</h2>
      <p>
        Nothing about a child is stored until a parent or guardian has given consent. Children under
        13 have no account. A teen can sign in only with a code from an adult of the family.
      </p>
      <h2>For how long</h2>
      <p>
        While a member is in the family. Their data is erased 30 days after they are removed, or at
        once if an adult asks. Deleting the family erases all its records. Backups of the server
        hold erased data until they are thrown away.
      </p>
      <h2>Reviewing, exporting and deleting</h2>
      <p>
        In the app, open Settings. Adults can review or export all of the family's data there, or
        delete a member's, which withdraws consent for a child. Anyone can delete their account, and
        the Organizer can delete the family.
      </p>
    </main>
  </body>
</html>
