#phone {
  position: relative;
}

.notification-tray {
  position: absolute;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: grid;
  gap: 8px;
}

.notification {
  display: grid;
  grid-template-columns: 1fr 44px;
  border-radius: 20px;
  background: light-dark(#f2f2f4, #33393d);
  box-shadow: 0 8px 28px rgb(0 0 0 / 35%);
}

.notification button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 20px;
  cursor: pointer;
}

.notification button:first-child {
  padding: 12px 0 12px 16px;
  font-size: 14px;
  line-height: 19px;
  text-align: left;
}

.notification strong {
  display: block;
}
