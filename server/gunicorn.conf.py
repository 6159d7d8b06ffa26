"""gunicorn reads this file from the working directory. Command-line options override it."""

from upfront_server.database import POOL_SIZE

wsgi_app = "upfront_server.production:create_production_app()"
worker_class = "gthread"
threads = POOL_SIZE
# Invalid settings then stop the master process, instead of each worker that it restarts.
preload_app = True
# Its default path is the same for every instance on a host.
control_socket_disable = True
