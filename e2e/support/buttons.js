function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

function pressButton(scope, name) {
  return getButton(scope, name).click();
}

module.exports = {getButton, pressButton};
