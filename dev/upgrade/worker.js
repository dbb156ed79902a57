// Starts on a directory with a bundle of the services, which upgrades its database.
const [bundlePath = "", directory = ""] = process.argv.slice(2);
const { openDiskDatabase } = await import(bundlePath);
process.stdout.write("started\n");
const { database } = await openDiskDatabase(directory);
database.close();
