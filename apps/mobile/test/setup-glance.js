// Mocks of the widget and watch modules.
