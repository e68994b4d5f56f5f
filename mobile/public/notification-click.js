// Runs inside the service worker: a tapped notification opens the screen that it is about.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(`/app${event.notification.data.path}`));
});
