.state {
  flex: 1;
  text-wrap: balance;
}

/* Before the session has loaded there is no layout to fill. */
:global(#root) > .state {
  min-height: 100dvh;
}
