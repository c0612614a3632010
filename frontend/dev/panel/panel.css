body {
  margin: 0;
  background: #e9e6e2;
  color: #2a2330;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
#root {
  display: flex;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 40px;
  box-shadow: 0 12px 48px #2a233033;
}
aside {
  display: grid;
  gap: 8px;
  width: 270px;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 18px;
}
h2 {
  margin-top: 10px;
  color: #6c6370;
  font-size: 12px;
  text-transform: uppercase;
}
label,
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
}
button,
select,
input[type='text'] {
  padding: 5px 9px;
  border: 1px solid #cfc8c0;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
