html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so this overrides the padding of
 * the element through which react-native-safe-area-context reads it.
 */
.has-system-bars > [style*='safe-area-inset'] {
  padding-block: 24px 0 !important;

  @media (min-height: 760px) {
    padding-block: 47px 34px !important;
  }
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  background: radial-gradient(circle, #374151, #030712);
  object-fit: scale-down;

  &[data-target='webcam'] {
    object-fit: cover;
  }

  &[data-torch='true'] {
    filter: brightness(1.6);
  }
}

.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 24px 20px 40px;
  border: 0;
  border-radius: 24px 24px 0 0;
  font: 15px/1.4 Inter-Regular;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 0;
    font: 18px Inter-Bold;
  }

  code {
    display: block;
    padding: 12px;
    border-radius: 12px;
    background: rgb(128 128 128 / 15%);
    font-size: 13px;
    overflow-wrap: anywhere;
    user-select: all;
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
    margin-top: 16px;
  }

  a,
  button {
    border: 0;
    border-radius: 12px;
    background: rgb(128 128 128 / 15%);
    font: 16px/48px Inter-SemiBold;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }

  a {
    background: #1d4ed8;
    color: white;
  }
}
