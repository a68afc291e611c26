// Mocks of the notification and background task modules.
