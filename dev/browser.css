/* A phone keeps a covered screen laid out. The router's web build collapses it, and a list on it
   would then measure its rows as nothing and lose its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The search field shows its own focus, as it must on a phone. */
input {
  outline: none;
}

/* Once it is prefixed for old browsers, Tailwind's placeholder grey lands on the field itself. */
#root input:placeholder-shown {
  color: rgb(var(--ink));
}
