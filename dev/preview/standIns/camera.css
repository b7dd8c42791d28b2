.camera {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: black;
}

.camera video {
  flex: 1;
  min-height: 0;
}

.camera footer {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  padding: 24px;
}

.camera button {
  border: 0;
  outline: 0;
  background: none;
  color: white;
  font: 16px Poppins-Regular;
  cursor: pointer;
}

.camera .shutter {
  width: 72px;
  height: 72px;
  padding: 4px;
  border: 4px solid white;
  border-radius: 50%;
  background: white content-box;
}

.camera .shutter.recording {
  background-color: red;
}
