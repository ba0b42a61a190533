:root {
  color-scheme: light dark;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: light-dark(#dcdce2, #26262a);
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone {
  box-sizing: border-box;
  width: 390px;
  height: min(844px, 100vh - 32px);
  padding: 24px 0 0;
  overflow: hidden;
  border-radius: 28px;
  background: light-dark(#f2f2f6, #000);
  box-shadow: 0 0 0 6px light-dark(#1c1c1e, #48484a);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

#panel {
  width: 400px;
  max-height: min(844px, 100vh - 32px);
  overflow-y: auto;
}
#panel section {
  margin-bottom: 12px;
  padding: 12px 16px 16px;
  border-radius: 12px;
  background: light-dark(#fff, #1c1c1e);
}
#panel h2 {
  margin: 0 0 8px;
  font-size: 15px;
}
#panel h3 {
  margin: 12px 0 4px;
  font-size: 14px;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 8px 0;
  white-space: nowrap;
}
#panel input:not([type='checkbox']),
#panel select {
  box-sizing: border-box;
  width: 200px;
}
#panel button {
  margin: 0 6px 6px 0;
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e3f0ff, #10294a);
  color: light-dark(#0068d9, #4da3ff);
  font: inherit;
  cursor: pointer;
}
#panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
#panel li {
  padding: 4px 0;
}
#panel small {
  display: block;
  opacity: 0.7;
  overflow-wrap: anywhere;
}

@media (max-width: 440px) {
  body {
    padding: 0;
  }
  .phone {
    width: 100vw;
    height: 100vh;
    padding: 0;
    border-radius: 0;
    box-shadow: none;
  }
}
