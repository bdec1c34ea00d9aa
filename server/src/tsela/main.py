"""The production entry point: `uvicorn tsela.main:app`."""

from tsela.adapters.production import create_production_adapters
from tsela.app import create_app
from tsela.settings import ProductionSettings, load_settings

settings = load_settings(ProductionSettings)
app = create_app(settings, create_production_adapters(settings))
