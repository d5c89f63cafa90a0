// Jest lays nothing out, so FlashList is told that it has a phone's screen and rows of 100 points.
const size = (width, height) => () => ({ x: 0, y: 0, width, height });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: size(390, 844),
  measureFirstChildLayout: size(390, 844),
  measureItemLayout: size(390, 100),
};
