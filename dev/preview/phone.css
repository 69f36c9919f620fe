@font-face {
  font-family: 'Inter-Regular';
  src: url('../../app/src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../app/src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../app/src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../app/src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'MaterialIcons-Regular';
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
