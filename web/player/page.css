/* The parts that the server renders: the link page's frame, and the message pages. */

:root {
  --background: #f4f6f0;
  --card: #ffffff;
  --control: #eaeee5;
  --border: #e0e6dc;
  --text: #11201a;
  --text-secondary: #56665e;
  --link: #1c5a44;
  --accent-gradient: linear-gradient(120deg, #ddf55b, #bfe03e);
  --accent-shadow: 0 6px 16px rgb(191 224 62 / 32%);
  --panel-gradient: linear-gradient(145deg, #1c5a44, #0c241b);
}

* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px / 1.4 Nunito-Bold,
    sans-serif;
  /* Each weight is its own family. */
  font-synthesis: none;
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

h1 {
  font:
    21px / 1.2 Nunito-Black,
    sans-serif;
  overflow-wrap: anywhere;
}

.page {
  display: grid;
  grid-template:
    'header' auto
    'stage' minmax(260px, 1fr)
    'bar' auto
    'links' auto / minmax(0, 1fr);
  max-width: 680px;
  height: 100dvh;
  margin: 0 auto;
  padding: env(safe-area-inset-top) env(safe-area-inset-right)
    env(safe-area-inset-bottom) env(safe-area-inset-left);
}

/* Its children, the stage and the playback bar, take their own areas of the page's grid. */
#player {
  display: contents;
}

/* Holds the stage's place until the script has filled it. */
#player:empty::before {
  content: '';
  grid-area: stage;
  border-radius: 24px;
  background: var(--panel-gradient);
}

noscript {
  grid-area: bar;
}

.notice {
  padding: 16px;
  text-align: center;
}

.page-header {
  grid-area: header;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px 10px;
}

.page-heading {
  flex: 1;
  min-width: 0;
}

.page-heading p {
  color: var(--text-secondary);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.app-mark {
  flex: none;
  width: 36px;
  height: 36px;
  background: url('./appMark.svg') center / contain no-repeat;
}

.share-name {
  max-width: 36%;
  padding: 6px 10px;
  border-radius: 12px;
  background: var(--control);
  font:
    12px / 1.25 Nunito-ExtraBold,
    sans-serif;
  overflow-wrap: anywhere;
}

.page-links {
  grid-area: links;
  display: flex;
  gap: 8px;
  padding: 0 12px 12px;
}

.button {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 46px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
  color: var(--text);
  font-family: Nunito-ExtraBold, sans-serif;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.62;
}

.button-primary {
  flex: none;
  min-height: 52px;
  padding: 0 32px;
  border: 0;
  background: var(--accent-gradient);
  box-shadow: var(--accent-shadow);
  font-size: 17px;
}

.message-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-height: 100dvh;
  padding: 24px;
  text-align: center;
}

.message-page .app-mark {
  width: 72px;
  height: 72px;
  margin-bottom: 12px;
}

.message-page h1 {
  font-size: 24px;
}

.message-page p {
  max-width: 320px;
  margin-bottom: 12px;
  color: var(--text-secondary);
}

/* The title card has the full texts; on a short screen the court needs the room. */
@media (max-height: 700px) {
  .page-heading h1 {
    font-size: 17px;
  }

  .page-heading h1,
  .page-heading p,
  .share-name {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media (hover: hover) {
  .button:hover {
    border-color: var(--text);
  }
}

/* A desktop or a phone on its side: the court takes the full height, beside everything else. */
@media (min-width: 640px) and (min-aspect-ratio: 5/4) {
  .page {
    grid-template:
      'stage .' 1fr
      'stage header' auto
      'stage bar' auto
      'stage links' auto
      'stage .' 1fr / minmax(0, 72dvh) minmax(400px, 480px);
    column-gap: 3vw;
    justify-content: center;
    max-width: none;
    padding: 3dvh max(16px, env(safe-area-inset-left));
  }
}

@media (min-width: 960px) and (min-height: 600px) and (min-aspect-ratio: 5/4) {
  .page-header {
    padding: 0 12px 24px;
  }

  .page-heading h1 {
    font-size: 30px;
    white-space: normal;
  }

  .page-heading p {
    font-size: 17px;
  }

  .page-header .app-mark {
    width: 48px;
    height: 48px;
  }

  .page-links {
    padding-top: 16px;
  }
}
