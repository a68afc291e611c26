// Mocks of the capture and sharing modules.
