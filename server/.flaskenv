FLASK_APP=plana.app
