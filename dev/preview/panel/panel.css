body {
  margin: 0;
  background: #e2e8f0;
  color: #0f172a;
  font: 14px/1.4 system-ui, sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 24px;
}
iframe {
  width: 360px;
  height: 720px;
  border: 10px solid #0f172a;
  border-radius: 32px;
}
aside {
  display: grid;
  gap: 12px;
  width: 340px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
mark {
  padding: 2px 10px;
  border-radius: 99px;
  font-size: 13px;
}
fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
legend {
  float: left;
  font-weight: 600;
}
label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}
select {
  width: 170px;
}
p {
  margin: 0;
  overflow-wrap: anywhere;
}
.notification {
  display: grid;
  gap: 2px;
  padding: 10px 12px;
  border: 1px solid #cbd5e1;
  border-radius: 10px;
  background: #f8fafc;
  color: inherit;
  font: inherit;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}
.notification:hover {
  background: #e6effe;
}
