@import '../shared/fonts.css';
@import './page.css';
@import './playback.css';
