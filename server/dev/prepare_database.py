"""Creates, migrates and seeds the development database: `python -m dev.prepare_database`."""

from dev.databases import create_database_if_absent, migrate_database, seed_database
from dev.settings import DevelopmentSettings
from tsela.command_session import exit_on_connection_error
from tsela.settings import load_settings

if __name__ == "__main__":
    database_url = load_settings(DevelopmentSettings).database_url
    with exit_on_connection_error():
        create_database_if_absent(database_url)
    migrate_database(database_url)
    seed_database(database_url)
