@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  background-color: theme('colors.paper');
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid theme('colors.ink');
  outline-offset: 2px;
}

/* The well around an input draws its focus ring, and a modal's focus trap is not a control. */
input:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

::selection {
  background-color: theme('colors.amber');
  color: theme('colors.ink');
}

/* Mobile Safari zooms the page when an input with a smaller font receives focus. */
@media (pointer: coarse) {
  input[class] {
    font-size: 16px;
  }
}
