:root {
  --focus: light-dark(#1b5bd1, #8ab4ff);
  background: light-dark(#fff, #161618);
  scrollbar-color: light-dark(#c9c9cf, #45454c) transparent;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}

/* A field draws its own ring, around its prefix and buttons too. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 1ms !important;
    transition-duration: 1ms !important;
  }
}
