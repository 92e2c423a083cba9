.panel {
  box-sizing: border-box;
  position: fixed;
  inset: 48px 12px 12px;
  padding: 24px;
  overflow-y: auto;
  border-radius: 20px;
  background: light-dark(#fff, #1a1d2b);
  color: light-dark(#12152b, #f2f3f9);
  font:
    14px/20px Inter,
    sans-serif;
  accent-color: #4147da;

  h1,
  h2 {
    margin: 0 0 8px;
    font:
      600 18px/24px Inter,
      sans-serif;
  }
  h2 {
    margin-top: 20px;
    font-size: 14px;
  }
  p {
    margin: 8px 0;
    color: light-dark(#565d76, #a6acc2);
  }
  a {
    color: light-dark(#3a3fcb, #abafff);
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 34px;
  }
  button,
  select {
    padding: 4px 8px;
    font: inherit;
  }
  select {
    width: 160px;
  }
  pre {
    padding: 8px 12px;
    border-radius: 8px;
    background: light-dark(#f1f3f8, #252a3c);
    font: inherit;
    white-space: pre-wrap;
  }
}

.panel-buttons {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.panel-toggle {
  position: fixed;
  top: 2px;
  left: 50%;
  translate: -50%;
  font:
    500 11px Inter,
    sans-serif;
}

@media (min-width: 800px) {
  .panel {
    position: static;
    width: 330px;
    max-height: calc(100vh - 24px);
  }
}
