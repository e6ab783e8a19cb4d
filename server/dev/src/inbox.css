body {
  color-scheme: light dark;
  background: light-dark(#ffffff, #151012);
  color: light-dark(#1f1519, #f8f1f2);
  font:
    16px/1.4 system-ui,
    sans-serif;
  margin: 20px;
}

h1,
a {
  color: light-dark(#7a1232, #ff9db6);
}

main {
  display: grid;
  gap: 20px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
}

article {
  background: light-dark(#f7f2f1, #241c1f);
  border-radius: 14px;
  display: grid;
  gap: 4px;
  margin-bottom: 12px;
  overflow-wrap: anywhere;
  padding: 16px;
}
